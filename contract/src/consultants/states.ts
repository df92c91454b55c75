export const requestStates = ['open', 'inProgress', 'done', 'cancelled'] as const;
export type RequestState = (typeof requestStates)[number];

export const liveRequestStates: RequestState[] = ['open', 'inProgress'];

export function isLiveRequest(state: RequestState): boolean {
  return liveRequestStates.includes(state);
}
