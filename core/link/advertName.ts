/**
 * The model code in an advertised name. Our units advertise `SB-<model>-<4 hex digits>`; a stock
 * radio's name holds no model.
 */
export function modelFromName(name: string | undefined): string | undefined {
  return name?.trim().match(/^SB-(.+)-[0-9A-F]{4}$/)?.[1];
}
