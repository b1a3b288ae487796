import asyncio
from collections.abc import Callable, Sequence
from typing import Generic, TypeVar

from fastapi.concurrency import run_in_threadpool

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")

MAX_GROUP_SIZE = 64
# One writer prepares its group while the other waits for MySQL. More writers shrink the groups.
WRITER_COUNT = 2


class GroupCommitQueue(Generic[ItemT, ResultT]):
    """Lets concurrent requests share one transaction.

    The items that arrive while all writers are busy form the next group, so none waits for a timer.
    `commit_group` runs in a thread, and returns one result per item, in order.
    """

    def __init__(self, commit_group: Callable[[Sequence[ItemT]], Sequence[ResultT]]) -> None:
        self.commit_group = commit_group
        self.entries: asyncio.Queue[tuple[ItemT, asyncio.Future[ResultT]]] = asyncio.Queue()

    async def submit_item(self, item: ItemT) -> ResultT:
        """Return after the group's commit, or raise the group's error."""
        future: asyncio.Future[ResultT] = asyncio.get_running_loop().create_future()
        self.entries.put_nowait((item, future))
        # A cancelled request must leave `future` pending, because its group still resolves it.
        return await asyncio.shield(future)

    async def run_forever(self) -> None:
        await asyncio.gather(*(self.run_writer() for _ in range(WRITER_COUNT)))

    async def run_writer(self) -> None:
        while True:
            group = [await self.entries.get()]
            while not self.entries.empty() and len(group) < MAX_GROUP_SIZE:
                group.append(self.entries.get_nowait())
            items, futures = zip(*group, strict=True)
            try:
                results = await run_in_threadpool(self.commit_group, items)
            except Exception as error:
                for future in futures:
                    future.set_exception(error)
            else:
                for future, result in zip(futures, results, strict=True):
                    future.set_result(result)
