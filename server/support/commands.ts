import { userInfo } from 'node:os';
import { type Poisha, ZERO_POISHA } from '@domain/money';
import { normalizeLine } from '@domain/text';
import { Argument, Command, Option } from 'commander';
import { startSyncEpoch } from '../ledger/maintenance';
import { allowPasswordReset, removeAllDevices, setAccountFrozen } from './accountActions';
import {
  appendMeterToken,
  parseAmountArgument,
  parseLogLineArgument,
  parsePhoneArgument,
  parseReferenceArgument,
} from './argumentParsers';
import type { ActionContext, ActionResult, Invocation } from './auditedAction';
import { cancelDeletion, completeDeletion, listDeletionRequests } from './deletionActions';
import {
  checkWallets,
  listStuckPayments,
  restoreLostPayment,
  settleStuckPayment,
} from './paymentActions';

interface SupportCommand {
  name: string;
  description: string;
  parameters?: (Argument | Option)[];
  run(context: ActionContext, command: Command): Promise<ActionResult>;
}

const PHONE_ARGUMENT = new Argument('<phone>', "the account's number").argParser(
  parsePhoneArgument
);
const NOTE_OPTION = new Option('--note <text>', 'the reason, for the audit log');
const OPERATOR_OPTION = new Option(
  '--operator <name>',
  'who runs the command, for the audit log'
).default(userInfo().username);

function defineAccountCommand(
  name: string,
  description: string,
  runAction: (context: ActionContext, phone: string) => Promise<ActionResult>
): SupportCommand {
  return {
    name,
    description,
    parameters: [PHONE_ARGUMENT, NOTE_OPTION],
    run: (context, { processedArgs: [phone] }) => runAction(context, phone),
  };
}

const COMMANDS: SupportCommand[] = [
  {
    name: 'list-payments',
    description: 'list the payments that need a decision',
    run: listStuckPayments,
  },
  {
    name: 'settle',
    description: 'settle a payment; a failure refunds the wallet',
    parameters: [
      new Argument('<reference>', "the payment's reference").argParser(parseReferenceArgument),
      new Argument('<outcome>', 'what the provider confirmed').choices(['success', 'failed']),
      new Option(
        '--provider-ref <reference>',
        "the provider's reference, for the receipt"
      ).argParser(normalizeLine),
      new Option('--meter-token <digits>', 'a prepaid token; repeatable').argParser(
        appendMeterToken
      ),
      NOTE_OPTION,
    ],
    run(context, command) {
      const [reference, outcome] = command.processedArgs;
      const { providerRef, meterToken: meterTokens } = command.opts<{
        providerRef?: string;
        meterToken?: string[];
      }>();
      return settleStuckPayment(context, { reference, outcome, providerRef, meterTokens });
    },
  },
  {
    name: 'list-deletions',
    description: 'list open deletion requests and their deadlines',
    run: listDeletionRequests,
  },
  {
    name: 'complete-deletion',
    description: 'erase an account that requested deletion',
    // No note: it would outlive the account and could name its owner.
    parameters: [
      PHONE_ARGUMENT,
      new Option('--paid-out <taka>', 'the balance paid to the user').argParser(
        parseAmountArgument
      ),
    ],
    run(context, command) {
      const [phone] = command.processedArgs;
      const { paidOut = ZERO_POISHA } = command.opts<{ paidOut?: Poisha }>();
      return completeDeletion(context, phone, paidOut);
    },
  },
  defineAccountCommand('cancel-deletion', 'cancel a deletion request', cancelDeletion),
  defineAccountCommand('allow-reset', 'allow one password reset within a day', allowPasswordReset),
  defineAccountCommand('freeze', "block an account's payments", (context, phone) =>
    setAccountFrozen(context, phone, true)
  ),
  defineAccountCommand('unfreeze', 'end a freeze', (context, phone) =>
    setAccountFrozen(context, phone, false)
  ),
  defineAccountCommand(
    'remove-devices',
    "end all of an account's sessions and trust",
    removeAllDevices
  ),
  {
    name: 'new-sync-epoch',
    description: 'after a restore, make every phone send its ledger again',
    async run({ executor }) {
      await startSyncEpoch(executor);
      return { message: 'Each phone will send its full ledger at its next sync.' };
    },
  },
  {
    name: 'restore-payment',
    description: 'after a restore, store a lost payment again',
    parameters: [
      new Argument('<log-line>', 'its "Payment created" log line').argParser(parseLogLineArgument),
      new Option('--target <number>', "the number or bill account, from the provider's statement"),
    ],
    run(context, command) {
      const [payment] = command.processedArgs;
      return restoreLostPayment(context, payment, command.opts<{ target?: string }>().target);
    },
  },
  {
    name: 'check-wallets',
    description: 'compare every balance with its journal',
    run: checkWallets,
  },
];

/** Usage errors and `--help` are printed and then thrown as `CommanderError`. */
export function createSupportProgram(onInvocation: (invocation: Invocation) => Promise<void>) {
  const program = new Command('npm run support --').addOption(OPERATOR_OPTION).exitOverride();

  for (const { name, description, parameters = [], run } of COMMANDS) {
    const command = program.command(name).description(description);
    for (const parameter of parameters) {
      if (parameter instanceof Argument) command.addArgument(parameter);
      else command.addOption(parameter);
    }
    command.action(() => {
      const { operator, note } = command.optsWithGlobals<{ operator: string; note?: string }>();
      return onInvocation({
        command: name,
        operator,
        note,
        runAction: (context) => run(context, command),
      });
    });
  }
  return program;
}
