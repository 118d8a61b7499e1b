import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { appDir, rootDir } from './paths.js';
import { runTool } from './run.js';

// In a copy, since prebuild rewrites package.json and a developer's own native projects.
const project = fs.mkdtempSync(path.join(os.tmpdir(), 'store-staff-prebuild-'));
const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');
const readNamed = (folder, name) => {
  const files = fs.readdirSync(path.join(project, folder), { recursive: true });
  return read(
    path.join(
      folder,
      files.find((file) => path.basename(file) === name),
    ),
  );
};

before(async () => {
  for (const name of ['package.json', 'app.config.js', 'plugins', 'src/assets'])
    fs.cpSync(path.join(appDir, name), path.join(project, name), { recursive: true });
  fs.symlinkSync(path.join(rootDir, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  await runTool('expo', ['prebuild', '--no-install'], { cwd: project, quiet: true });
});
after(() => fs.rmSync(project, { recursive: true }));

test('the iOS project starts in a scene, without which the current Xcode’s builds crash at launch', () => {
  assert.match(
    readNamed('ios', 'Info.plist'),
    /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
  );
  assert.match(readNamed('ios', 'AppDelegate.swift'), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
});

test('the iOS project says why it reaches the store’s network', () => {
  assert.match(
    readNamed('ios', 'Info.plist'),
    /<key>NSLocalNetworkUsageDescription<\/key>\s*<string>.*server/,
  );
});

test('the Android project pings its connections from before React Native starts', () => {
  assert.match(
    readNamed('android', 'MainApplication.kt'),
    /super\.onCreate\(\).*setOkHttpClientFactory \{.*\.pingInterval\(5, .*loadReactNative\(this\)/s,
  );
});

test('the Android project lifts async storage’s limit of 6 MB', () => {
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
});

test('iOS asks for permissions in Spanish too, and Android keeps its forms when the phone’s language changes', () => {
  assert.match(readNamed('ios', 'InfoPlist.strings'), /NSCameraUsageDescription.*La cámara/);
  assert.match(read('android/app/src/main/AndroidManifest.xml'), /android:configChanges="[^"]*\|locale/);
});
