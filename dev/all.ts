import concurrently from 'concurrently';

// Each program prints its own address. Their output isn't a terminal, so none of them clears the screen.
const { commands, result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server', prefixColor: 'magenta' },
    { name: 'preview', command: 'npm run --silent dev:preview', prefixColor: 'green' },
    { name: 'metro', command: 'npm run --silent start --workspace mobile', prefixColor: 'blue' },
  ],
  { padPrefix: true },
);

// Nothing works without the server. The rest is still useful without Metro, whose port another app may hold.
const [server, ...others] = commands;
server?.close.subscribe(() => {
  for (const other of others) other.kill();
});

result.catch(() => {
  process.exitCode = 1;
});
