import type { Excess } from '@art-jobs/contract/media/rules';
import { ApiError } from '../../platform/http/ApiError';

export function refuseExcess(excess: Excess | null): void {
  if (excess) throw new ApiError(excess.code, excess.values);
}
