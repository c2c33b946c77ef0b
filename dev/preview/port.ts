export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
