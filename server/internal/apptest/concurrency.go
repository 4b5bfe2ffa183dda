package apptest

import "sync"

// CountConcurrentStatuses calls send from requestCount goroutines and counts the responses by status.
func CountConcurrentStatuses(requestCount int, send func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	statusCounts := map[int]int{}
	for _, status := range statuses {
		statusCounts[status]++
	}
	return statusCounts
}
