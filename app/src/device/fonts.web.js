import { Asset } from 'expo-asset';
import { faces } from 'web-fonts';

for (const { family, part, asset, descriptors } of faces) {
  const face = new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, descriptors);
  document.fonts.add(face);
  // Asked for now, a stored font is there before the first screen, which is then laid out once.
  if (part !== 'extended') face.load().catch(() => {});
}

/** A browser draws text in the phone's own font until the app's arrives. */
export const useCanDrawText = () => true;
