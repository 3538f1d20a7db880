import { realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { runCommand } from './command';

const [, script = '', ...args] = process.argv;

// The built web app lies beside the bundled server. npm starts the command through a link.
void runCommand(args, process.env, join(dirname(realpathSync(script)), 'web'));
