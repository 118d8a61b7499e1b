import { Image } from 'expo-image';

/** A person's picture. expo-image would otherwise keep a copy on the phone's disk. */
const Photo = ({ uri, label, style }) => (
  <Image source={{ uri }} cachePolicy="none" accessibilityLabel={label} style={style} />
);

export default Photo;
