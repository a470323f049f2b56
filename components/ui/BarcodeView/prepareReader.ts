/** A phone's barcode reader is built into the app, and needs no preparing. */
export function prepareReader(): void {}
