import {readServerConfig} from '../config';
import {runServer} from '../server';
import {runCommand} from './runCommand';

await runCommand(() => runServer(readServerConfig()));
