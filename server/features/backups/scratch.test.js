import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setUpCommands } from '#server/testing/commands.js';
import { runCommand } from '#server/testing/process.js';
import { inScratchFolder, removeAbandonedScratch } from './scratch.js';

// Makes the command send itself the signal when it first writes into its temporary folder, and go no further.
const interruptedBy = (signal) => {
  const preload = `
    import fs from 'node:fs/promises';
    import { syncBuiltinESMExports } from 'node:module';
    const { symlink } = fs;
    fs.symlink = async (folder, ...rest) => {
      await symlink(folder, ...rest).catch(() => {});
      await fs.writeFile(folder + '/store-staff.sqlite', 'half a copy');
      process.kill(process.pid, '${signal}');
      await new Promise((resolve) => setTimeout(resolve, 60_000));
    };
    syncBuiltinESMExports();`;
  return { env: { NODE_OPTIONS: `--import=data:text/javascript;base64,${btoa(preload)}` } };
};

const openBench = async (t) => {
  const bench = await setUpCommands(t);
  await bench.inProcess((server) => server.openStore());
  const { dataDir } = bench.location;
  const leftovers = () =>
    readdirSync(dataDir, { recursive: true }).filter((name) => name.includes('.partial-'));
  return { ...bench, leftovers, file: join(dataDir, 'elsewhere', 'copy') };
};

test('an interrupted backup or restore removes its temporary copy', async (t) => {
  const { location, run, leftovers, file } = await openBench(t);
  await run('backup', file);
  for (const [command, signal] of [
    ['backup', 'SIGINT'],
    ['restore', 'SIGTERM'],
  ]) {
    const { exitCode, output } = await runCommand(
      location,
      [command, file, '--force'],
      interruptedBy(signal),
    );
    assert.deepEqual([exitCode, leftovers()], [null, []], output);
  }
});

test('the copies of a killed backup and a killed restore go when the server starts', async (t) => {
  const { location, run, serve, leftovers, file } = await openBench(t);
  await run('backup', file);
  for (const command of ['restore', 'backup'])
    await runCommand(location, [command, file, '--force'], interruptedBy('SIGKILL'));
  assert.match(leftovers().sort().join(), /elsewhere.copy\.partial-.*store-staff\.sqlite\.partial-/);
  await serve();
  assert.deepEqual(leftovers(), []);
});

test("a copy in use stays, as does a folder of the owner's that only has such a name", async (t) => {
  const { location } = await setUpCommands(t);
  const { dataDir } = location;
  const folderWith = (name, fileName) => {
    mkdirSync(join(dataDir, name));
    writeFileSync(join(dataDir, name, fileName), '');
  };
  await inScratchFolder(location, join(dataDir, 'copy'), async (folder) => {
    folderWith('photos.partial-backup', 'holiday.jpg');
    folderWith('release-1.partial-Ab3xYz', 'store-staff.sqlite');
    await removeAbandonedScratch(dataDir);
    assert.ok(existsSync(folder));
  });
  assert.deepEqual(readdirSync(dataDir), ['photos.partial-backup']);
});
