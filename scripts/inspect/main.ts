// Reads one JSON request per line on standard input and writes one JSON response per line.
import { createInterface } from 'node:readline';

const COMMANDS = ['parse', 'layout', 'search', 'lookup', 'sense', 'speech'];

interface CommandModule {
  handleRequest(request: unknown): unknown;
}

async function runCommand(command: string): Promise<void> {
  if (!COMMANDS.includes(command)) {
    throw new Error(`Unknown command "${command}"; expected one of: ${COMMANDS.join(', ')}`);
  }
  // Imported on demand, so that a command loads only the data that it needs.
  const { handleRequest }: CommandModule = await import(`./${command}.ts`);
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== '') {
      console.log(JSON.stringify(await handleRequest(JSON.parse(line))));
    }
  }
}

runCommand(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
