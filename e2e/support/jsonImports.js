/** A module hook: `core` imports JSON as bundlers do, without the attribute that Node asks for. */
export async function resolve(specifier, context, next) {
  const resolved = await next(specifier, context);
  const isJson = resolved.url.endsWith('.json');
  return isJson ? { ...resolved, importAttributes: { type: 'json' } } : resolved;
}
