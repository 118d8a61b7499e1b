export const pickByWeight = (random, choices) => {
  let rest = random.fraction() * choices.reduce((total, { weight }) => total + weight, 0);
  return choices.find(({ weight }) => (rest -= weight) < 0);
};
