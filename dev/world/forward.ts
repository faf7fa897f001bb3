import { request as httpRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream';

/** Passes a request on to `origin`. A break on either side breaks the other, as on a real line. */
export function forward(origin: string, request: IncomingMessage, response: ServerResponse) {
  const { method, headers, url: path } = request;
  const onward = httpRequest(origin, { method, headers, path }, (answer) => {
    response.writeHead(answer.statusCode ?? 502, answer.headers);
    pipeline(answer, response, () => {});
  });
  onward.on('error', () => response.destroy());
  response.on('close', () => response.writableFinished || onward.destroy());
  request.pipe(onward);
}
