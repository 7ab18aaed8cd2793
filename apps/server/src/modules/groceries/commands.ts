import type { Command } from 'commander';

export function registerGroceriesCommands(_program: Command): void {}
