/* global jest */
// Stand-ins for the native halves of the call's libraries. Import this before them.
const { NativeModules, PermissionsAndroid } = require('react-native');

const silent = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));

const mockGranted = { microphone: true, camera: true };
const mockAnswer = (device) => jest.fn(async () => ({ granted: mockGranted[device] }));
jest.mock('expo-audio', () => {
  const stream = { start: async () => undefined, stop: jest.fn() };
  return {
    getRecordingPermissionsAsync: mockAnswer('microphone'),
    requestRecordingPermissionsAsync: mockAnswer('microphone'),
    setAudioModeAsync: async () => undefined,
    useAudioStream: () => ({ stream }),
    createAudioPlayer: () => ({ seekTo: async () => undefined, play: jest.fn() }),
  };
});
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: mockAnswer('camera'), requestCameraPermissionsAsync: mockAnswer('camera') },
  CameraView: 'CameraView',
}));

let lastId = 0;
const describeTrack = (kind, remote) => ({
  id: `${kind}-${++lastId}`,
  kind,
  enabled: true,
  readyState: 'live',
  remote,
});

function addTransceiver(peerConnectionId, kind) {
  const rtpParameters = { codecs: [], headerExtensions: [], rtcp: {}, encodings: [{ active: true }] };
  const sender = { id: `${kind}-sender`, peerConnectionId, rtpParameters };
  const receiver = { id: `${kind}-receiver`, peerConnectionId, rtpParameters, track: describeTrack(kind, true) };
  return { sender, transceiver: { peerConnectionId, direction: 'sendrecv', sender, receiver } };
}

const described = (sdpInfo) => ({ sdpInfo, transceiversInfo: [] });

exports.granted = mockGranted;
exports.askForPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
exports.inCall = NativeModules.InCallManager = silent('start', 'stop', 'setForceSpeakerphoneOn');
exports.service = NativeModules.RNBackgroundActions = silent('start', 'stop', 'addListener', 'removeListeners');
exports.webRtc = NativeModules.WebRTCModule = {
  ...silent('addListener', 'removeListeners', 'mediaStreamCreate', 'mediaStreamRelease', 'mediaStreamRemoveTrack'),
  ...silent('mediaStreamTrackRelease', 'mediaStreamTrackSetEnabled', 'senderReplaceTrack', 'peerConnectionClose'),
  getUserMedia: jest.fn((constraints, resolve) =>
    resolve(`stream-${++lastId}`, [describeTrack(constraints.video ? 'video' : 'audio', false)]),
  ),
  peerConnectionInit: () => true,
  createDataChannel: (peerConnectionId) => ({ peerConnectionId, reactTag: 'probe', readyState: 'connecting' }),
  peerConnectionAddTrack: jest.fn((id, trackId) => addTransceiver(id, trackId.split('-')[0])),
  peerConnectionAddTransceiver: jest.fn((id, { type }) => addTransceiver(id, type)),
  peerConnectionCreateOffer: async () => described({ type: 'offer', sdp: 'made-up offer' }),
  peerConnectionSetLocalDescription: async (_id, description) => described(description),
  senderSetParameters: jest.fn(async (_id, _senderId, parameters) => parameters),
};

require('react-native-webrtc').permissions.request = async ({ name }) => mockGranted[name];
