/** On a phone a covered page keeps its layout, and shows through as the next one slides away. */
export { Fragment as PageBody } from 'react';
