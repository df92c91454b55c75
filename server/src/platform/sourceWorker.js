// A worker thread inherits no TypeScript loader, so this starts one and then the worker's source.
import { register } from 'tsx/esm/api';

register();
await import(process.argv[2]);
