// Package slice holds the slice functions that the standard library lacks.
package slice

// Map returns convert applied to each item. The result is never nil, so it encodes as a JSON array.
func Map[T, R any](items []T, convert func(T) R) []R {
	results := make([]R, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}

// CollectNonNil returns the values of the pointers that are not nil.
func CollectNonNil[T any](pointers ...*T) []T {
	var values []T
	for _, pointer := range pointers {
		if pointer != nil {
			values = append(values, *pointer)
		}
	}
	return values
}
