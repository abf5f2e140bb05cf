// Does what a tablet does, and prints the server's /setup/details. It multicasts: run it only on an isolated network.
import { Buffer } from 'node:buffer';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers';

const [name] = process.argv.slice(2);
setTimeout(() => process.exit(1), 3000).unref();

const ONE_QUESTION = [0, 1, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0];
const FOR_IPV4 = [0, 0, 1, 0, 1];
const IPV4_ANSWER = /0001[08]001.{8}0004(.{8})/;

const socket = createSocket('udp4');
const labels = name.split('.').flatMap((label) => [label.length, ...Buffer.from(label)]);
socket.send(Buffer.from([...ONE_QUESTION, ...labels, ...FOR_IPV4]), 5353, '224.0.0.251');
const [answer] = await once(socket, 'message');
socket.close();
const address = Buffer.from(IPV4_ANSWER.exec(answer.toString('hex'))[1], 'hex').join('.');

const read = async (request) => text((await once(request, 'response'))[0]);
const ca = await read(http.get(`http://${address}:8080/setup/authority.crt`, { agent: false }));
await read(https.get(`https://${address}:8443/health`, { ca, agent: false }));
console.log(
  await read(https.get(`https://${address}:8443/setup/details`, { ca, servername: name, agent: false })),
);
