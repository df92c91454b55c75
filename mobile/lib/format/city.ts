import { cityByCode, type City } from '@art-jobs/contract/cities/cities';
import { currentLanguage } from '@/lib/i18n';

/** `成都` or `Chengdu` */
export function formatCity(code: string): string {
  const city = cityByCode(code);
  return (currentLanguage() === 'zh' ? city?.name : city?.latinName) ?? code;
}

export function formatProvince(city: City): string {
  return currentLanguage() === 'zh' ? city.province : city.latinProvince;
}
