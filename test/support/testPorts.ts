// Off the default ports, so the tests never touch the data of a running `npm start`.
process.env.ORILLAS_PORT_OFFSET ??= '1000';
