// The launch screen shows before the app and its catalogs have arrived, so its translations are here.
(() => {
  const TRANSLATIONS = {
    en: {},
    es: { p: 'Abriendo la app…', a: 'Está tardando. Revisa la conexión y toca aquí' },
  };
  const preferred = [
    localStorage.getItem('language'),
    ...navigator.languages.map((tag) => tag.split('-')[0]),
  ];
  const texts = preferred.map((language) => TRANSLATIONS[language]).find(Boolean) ?? {};
  for (const [tag, text] of Object.entries(texts))
    document.querySelector(`#launch ${tag}`).textContent = text;
})();
