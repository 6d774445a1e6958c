import type { OperatorCommand } from '../commands/operator-command.js';

export const moderationCommands: OperatorCommand[] = [];
