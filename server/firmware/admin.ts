import type { Command } from 'commander';

export function addFirmwareCommands(_program: Command): void {}
