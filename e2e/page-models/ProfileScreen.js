import { AppScreen } from './AppScreen.js';

export class ProfileScreen extends AppScreen {
  photoOf(name) {
    return this.page.getByRole('img', { name: `Photo of ${name}` });
  }

  /** The saved photo's `[width, height]` and the `[r, g, b]` at its left edge. */
  measurePhotoOf(name) {
    return this.photoOf(name).evaluate(async (image) => {
      await image.decode();
      const canvas = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const edge = [...canvas.getImageData(8, 256, 1, 1).data.slice(0, 3)].map((level) =>
        Math.round(level / 255),
      );
      return { size: [image.naturalWidth, image.naturalHeight], edge };
    });
  }

  openPhoto() {
    return this.page.getByRole('button', { name: /^(Add a|Change) photo$/ }).click();
  }

  async chooseFromGallery(buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.button('Choose from gallery').click();
    await (await chooser).setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
  }

  confirm(label) {
    return this.dialogButton(label).click();
  }

  async switchStore(name) {
    await this.page.getByRole('button', { name: 'Switch store' }).click();
    await this.page.getByRole('radio', { name }).click();
  }

  async signOut() {
    await this.button('Sign out').click();
    await this.confirm('Sign out');
  }
}
