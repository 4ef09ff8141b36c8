import type { PreviewCommand, PreviewResult, PreviewResults } from './previewBridge';

interface QueuedCommand {
  command: PreviewCommand;
  resolve(result: PreviewResult): void;
  reject(error: Error): void;
}

/** The native side's queue of commands for one run of the preview's page. */
export interface PreviewConnection {
  sendCommand<Command extends PreviewCommand>(
    command: Command,
  ): Promise<PreviewResults[Command['type']]>;
  /** Resolves to the oldest unanswered command, as soon as there is one. */
  takeCommand(): Promise<PreviewCommand>;
  resolveCommand(result: PreviewResult): void;
  rejectCommand(error: Error): void;
}

export function createPreviewConnection(): PreviewConnection {
  const queue: QueuedCommand[] = [];
  let deliverCommand: ((command: PreviewCommand) => void) | undefined;

  return {
    sendCommand: (command) =>
      new Promise((resolve, reject) => {
        queue.push({ command, resolve: resolve as QueuedCommand['resolve'], reject });
        deliverCommand?.(command);
        deliverCommand = undefined;
      }),
    takeCommand: () =>
      new Promise((resolve) => {
        if (queue[0]) resolve(queue[0].command);
        else deliverCommand = resolve;
      }),
    resolveCommand: (result) => queue.shift()?.resolve(result),
    rejectCommand: (error) => queue.shift()?.reject(error),
  };
}
