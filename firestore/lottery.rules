match /lottery/summary {
  allow get: if true;
}

match /lotteryDays/{day} {
  allow get: if true;
}
