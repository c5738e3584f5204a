interface Waiting<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

const MAX_BATCH = 32;

/**
 * A call runs at once while fewer than `lanes` are under way. Those that find no
 * lane free go together in the next, so a busy server makes fewer round trips.
 */
export function gather<Input, Output>(
  lanes: number,
  runAll: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const waiting: Waiting<Input, Output>[] = [];
  let busy = 0;

  async function drain(): Promise<void> {
    busy++;
    while (waiting.length) {
      const batch = waiting.splice(0, MAX_BATCH);
      try {
        const outputs = await runAll(batch.map(({ input }) => input));
        batch.forEach(({ resolve }, index) =>
          resolve(outputs[index] as Output),
        );
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    busy--;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (busy < lanes) void drain();
    });
}
