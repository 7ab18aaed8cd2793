import type { Command } from 'commander';

export function registerLocksCommands(_program: Command): void {}
