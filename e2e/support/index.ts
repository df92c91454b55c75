export { expect } from './chromium';
export { setUpWebApp, type OpenOptions, type WebApp } from './webApp';
