#!/usr/bin/env node
import { program } from './cli/program';
import { run } from './cli/run';

const args = process.argv.slice(2);
run(program, args.length > 0 ? args : ['serve']);
