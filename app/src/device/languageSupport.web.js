import { useLanguageStore } from '@/hooks/language';

// A screen reader picks its voice by this.
useLanguageStore.subscribe(({ language }) => {
  document.documentElement.lang = language;
});
