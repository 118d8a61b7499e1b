export const presetServerAddress = () => window.location.origin;
