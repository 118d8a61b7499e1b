export const startWebApp = () => {};
