package testserver

import (
	"sync"
	"testing"
	"time"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// WaitUntil polls condition, and fails the test if it stays false.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !condition() {
		if time.Now().After(deadline) {
			t.Fatalf("timed out after %s waiting until %s", waitTimeout, description)
		}
		time.Sleep(pollInterval)
	}
}

// RunConcurrently calls action from callCount goroutines and returns how often each result occurred.
func RunConcurrently[T comparable](callCount int, action func(index int) T) map[T]int {
	results := make([]T, callCount)
	var group sync.WaitGroup
	for i := range results {
		group.Go(func() { results[i] = action(i) })
	}
	group.Wait()

	countByResult := map[T]int{}
	for _, result := range results {
		countByResult[result]++
	}
	return countByResult
}
