import { tryPoint } from './trial';

process.on('message', ({ point, victim }) =>
  tryPoint(point, victim).then(
    (wasReached) => process.send({ wasReached }),
    (error) => process.send({ failure: error.message }),
  ),
);
