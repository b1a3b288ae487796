import asyncio

from fieldround.tracking.group_commit import MAX_GROUP_SIZE, GroupCommitQueue


def run_with_queue(commit_group, scenario):
    async def run_scenario():
        queue = GroupCommitQueue(commit_group)
        writer = asyncio.create_task(queue.run_forever())
        try:
            return await asyncio.wait_for(scenario(queue), timeout=60)
        finally:
            writer.cancel()

    return asyncio.run(run_scenario())


def submit_items(queue, items):
    return asyncio.gather(*map(queue.submit_item, items), return_exceptions=True)


def invert_numbers(numbers):
    return [1 / number for number in numbers]


def test_each_item_gets_its_own_result():
    results = run_with_queue(invert_numbers, lambda queue: submit_items(queue, [1, 2, 4]))

    assert results == [1, 0.5, 0.25]


def test_waiting_items_form_groups_up_to_the_limit():
    group_sizes = run_with_queue(
        lambda items: [len(items)] * len(items),
        lambda queue: submit_items(queue, range(MAX_GROUP_SIZE + 2)),
    )

    assert group_sizes == [MAX_GROUP_SIZE] * MAX_GROUP_SIZE + [2, 2]


def test_a_failed_commit_fails_every_item_of_its_group():
    results = run_with_queue(invert_numbers, lambda queue: submit_items(queue, [1, 0]))

    assert [type(result) for result in results] == [ZeroDivisionError] * 2


def test_the_queue_continues_after_a_failed_commit():
    async def submit_after_failure(queue):
        await submit_items(queue, [0])
        return await queue.submit_item(2)

    assert run_with_queue(invert_numbers, submit_after_failure) == 0.5


def test_the_queue_continues_after_a_cancelled_request():
    async def submit_after_cancellation(queue):
        request = asyncio.create_task(queue.submit_item(1))
        await asyncio.sleep(0)
        request.cancel()
        return await queue.submit_item(2)

    assert run_with_queue(invert_numbers, submit_after_cancellation) == 0.5
