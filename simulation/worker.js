// Runs the episodes that its parent sends. Its argument, if any, names a bug to plant first.
import { register } from 'node:module';

const [bugName] = process.argv.slice(2);
if (bugName) register('./planted/hooks.js', import.meta.url, { data: bugName });

const { runEpisode } = await import('./episode.js');
process.on('message', async (episode) => process.send(await runEpisode(episode)));
process.send('ready');
