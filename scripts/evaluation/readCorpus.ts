import {readFileSync} from 'node:fs';
import {z} from 'zod';

const courseSchema = z.object({bearingDeg: z.number(), distance: z.number()});

const editSchema = z.object({kind: z.string(), courseIndex: z.number().int()});

const entrySchema = z.object({
  id: z.string(),
  text: z.string(),
  tags: z.array(z.string()),
  expected: z.object({
    tiePointText: z.string().nullable(),
    tieLine: courseSchema.nullable(),
    /** As published, errors included, and without any unreadable course. */
    courses: z.array(courseSchema),
    declaredArea: z.number().nullable(),
    computedArea: z.number(),
    perimeter: z.number(),
    misclosure: z.number(),
  }),
  /** `edit` is the inferred correction of a published error, or null if none is known. */
  blunder: z.object({edit: editSchema.nullable()}).nullish(),
});

export type CorpusEntry = z.infer<typeof entrySchema>;

/** Reads a JSON Lines file of labelled technical descriptions. */
export function readCorpus(filePath: string): CorpusEntry[] {
  const lines = readFileSync(filePath, 'utf8').split('\n');
  return lines.flatMap((line, index) => {
    try {
      return line.trim() ? [entrySchema.parse(JSON.parse(line.trim()))] : [];
    } catch (error) {
      const reason =
        error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`${filePath}, line ${index + 1}: ${reason}`);
    }
  });
}
