import { LOOPBACK, startDevServer } from '@/dev/server';

void startDevServer(LOOPBACK).then((address) => console.log(`Evenkeel's dev API is at ${address}`));
