// zod/mini, because the map page bundles these schemas and forbids `eval`.
import * as z from 'zod/mini';

// Every position in a message is WGS84, in degrees.
const positionSchema = z.object({latitude: z.number(), longitude: z.number()});

const boundsSchema = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});

export const cameraSchema = z.object({
  center: positionSchema,
  zoom: z.number(),
});

const viewportSchema = z.object({
  /** Increases with each pan or zoom. */
  id: z.int(),
  camera: cameraSchema,
  /** The visible area plus a margin. */
  bounds: boundsSchema,
});

/** The exact count and bounds of the points in one grid cell. */
const cellSchema = z.extend(boundsSchema, {
  pointCount: z.int(),
  /** Null unless `pointCount` is 1. */
  point: z.nullable(
    z.object({id: z.string(), monumentId: z.string(), description: z.string()}),
  ),
});

/** CSS pixels at each edge that the app covers with its own controls. */
const insetsSchema = z.object({
  top: z.number(),
  bottom: z.number(),
  left: z.number(),
});

const cameraMoveSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('restore'), camera: cameraSchema}),
  z.object({
    kind: z.literal('fit'),
    bounds: boundsSchema,
    maxZoom: z.number(),
    /** CSS pixels to keep clear on the left and right. */
    sidePadding: z.optional(z.number()),
  }),
  z.object({
    kind: z.literal('center'),
    position: positionSchema,
    minZoom: z.number(),
  }),
]);

const selectionSchema = z.object({
  pointId: z.string(),
  monumentId: z.string(),
  position: positionSchema,
});

/** `accuracy` is a radius in metres. */
const fixSchema = z.extend(positionSchema, {accuracy: z.number()});

const lotSceneSchema = z.object({
  monument: z.object({name: z.string(), position: positionSchema}),
  corners: z.array(positionSchema),
  /** Where the last course ends. It differs from corner 1 by the misclosure. */
  endPoint: positionSchema,
  otherLots: z.array(
    z.object({name: z.string(), corners: z.array(positionSchema)}),
  ),
});

const appMessageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('setTheme'), theme: z.enum(['light', 'dark'])}),
  z.object({type: z.literal('setInsets'), insets: insetsSchema}),
  z.object({
    type: z.literal('setTileLayer'),
    tileLayer: z.nullable(
      z.object({urlTemplate: z.string(), attribution: z.string()}),
    ),
  }),
  z.object({type: z.literal('moveCamera'), move: cameraMoveSchema}),
  z.object({
    type: z.literal('setCells'),
    viewportId: z.int(),
    cells: z.array(cellSchema),
  }),
  z.object({
    type: z.literal('setSelection'),
    selection: z.nullable(selectionSchema),
  }),
  z.object({
    type: z.literal('setFix'),
    fix: z.nullable(fixSchema),
  }),
  z.object({type: z.literal('setLotScene'), lotScene: lotSceneSchema}),
]);

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ready')}),
  z.object({type: z.literal('viewportChanged'), viewport: viewportSchema}),
  z.object({type: z.literal('pointPressed'), pointId: z.string()}),
  /** No zoom can separate the points in `bounds`. */
  z.object({type: z.literal('coincidentPointsPressed'), bounds: boundsSchema}),
  z.object({type: z.literal('backgroundPressed')}),
]);

export type Bounds = z.infer<typeof boundsSchema>;
export type Camera = z.infer<typeof cameraSchema>;
export type CameraMove = z.infer<typeof cameraMoveSchema>;
export type Viewport = z.infer<typeof viewportSchema>;
export type PointCell = z.infer<typeof cellSchema>;
export type MapInsets = z.infer<typeof insetsSchema>;
export type MapSelection = z.infer<typeof selectionSchema>;
export type MapFix = z.infer<typeof fixSchema>;
export type LotScene = z.infer<typeof lotSceneSchema>;
/** From the app to the page. */
export type AppMessage = z.infer<typeof appMessageSchema>;
/** From the page to the app. */
export type PageMessage = z.infer<typeof pageMessageSchema>;

function parseMessage<Message>(
  schema: z.ZodMiniType<Message>,
  text: string,
): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Returns null unless `text` is the JSON of a valid message. */
export function parseAppMessage(text: string): AppMessage | null {
  return parseMessage(appMessageSchema, text);
}

/** Returns null unless `text` is the JSON of a valid message. */
export function parsePageMessage(text: string): PageMessage | null {
  return parseMessage(pageMessageSchema, text);
}
