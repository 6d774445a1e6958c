import type { OperatorCommand } from '../commands/operator-command.js';
import { SetupError } from '../config.js';
import { ApiError } from '../http/api-error.js';
import { normalizeIdentifier } from '../text/normalize.js';
import { findUserByEmail } from '../users/queries.js';
import { deleteAccount } from './deletion.js';

export const accountCommands: OperatorCommand[] = [
  {
    name: 'delete-account',
    parameterNames: ['EMAIL'],
    summary: 'Delete the account of a member who asked for it by mail',
    async run({ pool, clock }, [email = '']) {
      const user = await findUserByEmail(pool, normalizeIdentifier(email));
      if (!user) throw new SetupError(`No account has the address "${email}".`);
      await deleteAccount(pool, user.id, clock.getNow()).catch((error: unknown) => {
        throw error instanceof ApiError ? new SetupError(error.message) : error;
      });
      return `Deleted the account of ${user.email}.`;
    },
  },
];
