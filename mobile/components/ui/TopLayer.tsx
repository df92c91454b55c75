// On a phone, whatever comes last at the root is already above the sheets.
export { Fragment as TopLayer } from 'react';
