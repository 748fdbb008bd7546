import { createParser } from 'eventsource-parser';
import { get } from 'node:http';
import type { OpenEventStream } from '../../src/services/platform/eventStream';

/** The real event stream, for devices that run in Node. */
export const openEventStream: OpenEventStream = ({ url, accessToken, onChange, onClose }) => {
  const parser = createParser({ onEvent: event => onChange(event.data) });
  const headers = { Authorization: `Bearer ${accessToken}` };
  const request = get(url, { headers, agent: false }, response => {
    response.setEncoding('utf8');
    response.on('data', chunk => parser.feed(chunk));
    response.on('close', () => onClose(response.statusCode));
  });
  request.on('error', () => onClose());
  return () => request.destroy();
};
