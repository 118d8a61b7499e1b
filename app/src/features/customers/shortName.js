const MAX_LENGTH = 24;

/** For a chip or a pinned notice, where a name of 80 characters would crowd out the form. */
export const shortName = (name) => {
  const characters = Array.from(name);
  return characters.length > MAX_LENGTH
    ? `${characters
        .slice(0, MAX_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : name;
};
