import {
  bulkNotify,
  bulkWrite,
  framesNotify,
  framesWrite,
  OWN_GATT,
  STOCK_GATT,
} from '../../../../dev/native/fakeGatt';
import { createFakePhoneRadio } from '../../../../dev/native/fakePhoneRadio';

let radio, phone, clock;
beforeEach(() => {
  ({ radio, phone, clock } = createFakePhoneRadio());
});

function connect(gatt) {
  phone.inRange.set('unit', gatt);
  return clock.until(radio.connect('unit'));
}

function record(pipe) {
  const heard = [];
  pipe.onBytes((bytes) => heard.push([...bytes]));
  return heard;
}

test('characteristics are chosen by service and property, not by their UUID alone', async () => {
  const link = await connect(STOCK_GATT);
  const heard = record(link.frames);
  await clock.until(link.frames.write(Uint8Array.of(1, 3, 255)));
  STOCK_GATT.forEach((from, index) => phone.notify('unit', from, Uint8Array.of(index)));

  expect(phone.writes).toEqual([{ to: framesWrite, hex: '0103ff', withResponse: false }]);
  expect(heard).toEqual([[STOCK_GATT.indexOf(framesNotify)]]);
  expect(link.bulk).toBeUndefined();
});

test('all 256 byte values travel both ways, and stay in their own pipe', async () => {
  const link = await connect(OWN_GATT);
  const [frames, bulk] = [record(link.frames), record(link.bulk)];
  const all = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  for (const half of [all.subarray(0, 128), all.subarray(128)]) {
    await clock.until(link.bulk.write(half));
    phone.notify('unit', bulkNotify, half);
  }
  expect(phone.writes.map(({ to }) => to)).toEqual([bulkWrite, bulkWrite]);
  expect(phone.writes.map(({ hex }) => hex).join('')).toBe(Buffer.from(all).toString('hex'));
  expect(bulk.flat()).toEqual([...all]);
  expect(frames).toEqual([]);
});

test('a notification without a value does not become bytes', async () => {
  const heard = record((await connect(STOCK_GATT)).frames);
  phone.notify('unit', framesNotify, null);
  expect(heard).toEqual([]);
});

test('a radio that takes only acknowledged writes gets those', async () => {
  const link = await connect([{ ...framesWrite, can: 'write' }, framesNotify]);
  await clock.until(link.frames.write(Uint8Array.of(1)));
  expect(phone.writes[0].withResponse).toBe(true);
});

test.each([
  [23, 20],
  [185, 182],
  [517, 244],
])('an MTU of %i gives packets of %i bytes', async (mtu, bytes) => {
  phone.mtu = mtu;
  expect((await connect(OWN_GATT)).packetBytes).toBe(bytes);
});

test.each([{ errorCode: 206 }, 'hangs'])('an MTU request (%j) costs no link', async (trouble) => {
  phone.trouble.mtu = trouble;
  expect((await connect(OWN_GATT)).packetBytes).toBe(20);
});

test('writes go out one at a time and in order, across both pipes', async () => {
  const link = await connect(OWN_GATT);
  const writing = [link.bulk, link.frames, link.bulk].map((pipe, index) =>
    pipe.write(Uint8Array.of(index)),
  );
  await clock.advance(1);
  expect(phone.writes).toHaveLength(1);
  await clock.until(Promise.all(writing));
  expect(phone.writes.map(({ hex }) => hex)).toEqual(['00', '01', '02']);
});

test('a write that hangs ends the link, so that none behind it goes out late', async () => {
  const link = await connect(OWN_GATT);
  phone.trouble.write = 'hangs';
  const writing = [1, 2].map((byte) => link.frames.write(Uint8Array.of(byte)));
  const results = await clock.until(Promise.allSettled(writing));
  expect(results.map(({ reason }) => reason.failure)).toEqual(['dropped', 'dropped']);
  expect(phone.writes).toHaveLength(1);
  expect(phone.openLinks()).toEqual([]);
});

test('a link whose notifications cannot be switched on does not stay open and deaf', async () => {
  phone.trouble.monitor = { errorCode: 403 };
  const closed = jest.fn();
  (await connect(STOCK_GATT)).onClosed(closed);
  await clock.advance(100);
  expect(closed).toHaveBeenCalledTimes(1);
  expect(phone.openLinks()).toEqual([]);
});

test('the signal is read afresh, and is unknown when the phone cannot tell', async () => {
  const link = await connect(OWN_GATT);
  const read = (change) => {
    Object.assign(phone, change);
    return clock.until(link.readRssi());
  };
  expect(await read({ rssi: -48 })).toBe(-48);
  expect(await read({ rssi: -91 })).toBe(-91);
  expect(await read({ rssi: null })).toBeUndefined();
  expect(await read({ rssi: -48, trouble: { rssi: { errorCode: 202 } } })).toBeUndefined();
  expect(await read({ trouble: { rssi: 'hangs' } })).toBeUndefined();
});
