/** What documents are laid out for, in millimetres. A `page` is as wide as A4 and as tall as US Letter, to fit both. */
export const papers = {
  page: { width: 210, height: 279, margin: 10 },
  roll: { width: 80, height: 200, margin: 4 },
  voucher: { width: 58, height: 105, margin: 0 },
};
