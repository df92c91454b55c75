import { DEVICE_SCOPE } from './storage';

export function onChangeInOtherTab(name: string, listener: () => void): void {
  window.addEventListener('storage', ({ key }) => {
    if (key === null || key === DEVICE_SCOPE + name) listener();
  });
}
