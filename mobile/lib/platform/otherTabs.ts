/** Reports that another browser tab changed a device value. A phone has one copy of the app. */
export function onChangeInOtherTab(_name: string, _listener: () => void): void {}
