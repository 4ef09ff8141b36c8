export type ToolServices = object;
