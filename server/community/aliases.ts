import { randomInt } from 'node:crypto';

const MOODS =
  'Amber Bold Brave Breezy Bright Brisk Calm Clever Coral Eager Gentle Golden Happy Hardy Jolly Keen Kind Lively Lucky Mellow Merry Misty Nimble Plucky Quiet Silver Spry Steady Sunny Swift'.split(
    ' ',
  );
const ANIMALS =
  'Badger Crane Curlew Dolphin Egret Falcon Finch Fox Gannet Hare Heron Ibis Kestrel Koala Lark Lynx Marten Orca Osprey Otter Owl Panda Petrel Plover Puffin Raven Seal Tern Turtle Wren'.split(
    ' ',
  );

/** One of nine million names such as "Brisk Otter 482". Nothing about the member goes into it. */
export function randomAlias(): string {
  return `${MOODS[randomInt(MOODS.length)]} ${ANIMALS[randomInt(ANIMALS.length)]} ${randomInt(1, 10_000)}`;
}
