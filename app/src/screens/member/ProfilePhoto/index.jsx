import { useState } from 'react';
import { View } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import Icon from '@/components/atoms/Icon/Icon';
import Photo from '@/components/atoms/Photo/Photo';
import Notice from '@/components/molecules/Notice/Notice';
import Screen from '@/components/molecules/Screen/Screen';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { usePhotoUri, useRemovePhoto, useSavePhoto } from '@/data/profile';
import { pickFromGallery } from '@/device/photo';
import { useUser } from '@/session/store';
import { styles } from './styles';
import Viewfinder from './Viewfinder';

const ProfilePhoto = ({ navigation }) => {
  const { photoUrl } = useUser();
  const savedUri = usePhotoUri(photoUrl);
  const remove = useRemovePhoto();
  const save = useSavePhoto();
  const [isCameraOpen, setCameraOpen] = useState(false);
  const [chosenUri, setChosenUri] = useState(null);
  const [galleryFailed, setGalleryFailed] = useState(false);
  const shownUri = chosenUri ?? savedUri;

  const choose = (uri) => {
    setGalleryFailed(false);
    if (!uri) return;
    save.reset();
    setChosenUri(uri);
    setCameraOpen(false);
  };
  const onSuccess = () => {
    showToast('Photo saved');
    navigation.goBack();
  };

  const gallery = (
    <Button
      variant="outline"
      icon="images-outline"
      label="Choose from gallery"
      disabled={save.isPending}
      onPress={() => pickFromGallery().then(choose, () => setGalleryFailed(true))}
    />
  );
  const footer = (
    <>
      {save.error && <Notice tone="bad" title="Photo not saved" message={save.error.message} />}
      <Button
        label="Save photo"
        busy={save.isPending}
        busyLabel="Saving…"
        onPress={() => save.mutate(chosenUri, { onSuccess })}
      />
    </>
  );

  return (
    <Screen narrow title="Profile photo" footer={chosenUri && !isCameraOpen ? footer : null}>
      {galleryFailed && (
        <Notice
          tone="bad"
          title="That could not be opened as a picture"
          message="Choose another, or take a photo."
        />
      )}
      {isCameraOpen ? (
        <Viewfinder onPicture={choose} otherWay={gallery} />
      ) : (
        <View style={styles.stage}>
          <View style={styles.lens}>
            {shownUri ? (
              <Photo uri={shownUri} label={chosenUri ? 'New photo' : 'Current photo'} style={styles.camera} />
            ) : (
              <Icon name="person" tone="fieldLine" size={128} />
            )}
          </View>
          <Button
            variant="outline"
            icon="camera-outline"
            label="Use the camera"
            disabled={save.isPending}
            onPress={() => setCameraOpen(true)}
          />
          {gallery}
          {photoUrl && !chosenUri && (
            <Button
              variant="dangerLink"
              label="Remove photo"
              busy={remove.isPending}
              onPress={() => remove.mutate()}
            />
          )}
          {remove.error && <Notice tone="bad" title="Photo not removed" message={remove.error.message} />}
        </View>
      )}
    </Screen>
  );
};

export default ProfilePhoto;
