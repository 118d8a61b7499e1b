import { t } from '@store-staff/core/language';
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
    showToast(t('Photo saved'));
    navigation.goBack();
  };

  const gallery = (
    <Button
      variant="outline"
      icon="images-outline"
      label={t('Choose from gallery')}
      disabled={save.isPending}
      onPress={() => pickFromGallery().then(choose, () => setGalleryFailed(true))}
    />
  );
  const footer = (
    <>
      {save.error && <Notice tone="bad" title={t('Photo not saved')} message={save.error.message} />}
      <Button
        label={t('Save photo')}
        busy={save.isPending}
        busyLabel={t('Saving…')}
        onPress={() => save.mutate(chosenUri, { onSuccess })}
      />
    </>
  );

  return (
    <Screen narrow title={t('Profile photo')} footer={chosenUri && !isCameraOpen ? footer : null}>
      {galleryFailed && (
        <Notice
          tone="bad"
          title={t('That could not be opened as a picture')}
          message={t('Choose another, or take a photo.')}
        />
      )}
      {isCameraOpen ? (
        <Viewfinder onPicture={choose} otherWay={gallery} />
      ) : (
        <View style={styles.stage}>
          <View style={styles.lens}>
            {shownUri ? (
              <Photo
                uri={shownUri}
                label={chosenUri ? t('New photo') : t('Current photo')}
                style={styles.camera}
              />
            ) : (
              <Icon name="person" tone="fieldLine" size={128} />
            )}
          </View>
          <Button
            variant="outline"
            icon="camera-outline"
            label={t('Use the camera')}
            disabled={save.isPending}
            onPress={() => setCameraOpen(true)}
          />
          {gallery}
          {photoUrl && !chosenUri && (
            <Button
              variant="dangerLink"
              label={t('Remove photo')}
              busy={remove.isPending}
              onPress={() => remove.mutate()}
            />
          )}
          {remove.error && (
            <Notice tone="bad" title={t('Photo not removed')} message={remove.error.message} />
          )}
        </View>
      )}
    </Screen>
  );
};

export default ProfilePhoto;
